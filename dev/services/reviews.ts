import type { FastifyInstance } from 'fastify';

export async function reviewRoutes(_: FastifyInstance): Promise<void> {}
