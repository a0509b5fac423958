import type { FastifyInstance } from 'fastify';

export async function weatherRoutes(_: FastifyInstance): Promise<void> {}
