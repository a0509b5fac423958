/** `askable`: not granted, and the system would show its prompt. `blocked`: only system settings can grant it. */
export type Grant = 'granted' | 'askable' | 'blocked';

export type PermissionKind = 'location' | 'background' | 'notifications';

export interface Grants extends Record<PermissionKind, Grant> {
  /** False when location is granted but only as "approximate". */
  precise: boolean;
}

export interface Permissions {
  /** Never prompts. */
  read(): Promise<Grants>;
  /** Shows the system's prompt, and resolves when it has been answered. */
  request(kind: PermissionKind): Promise<void>;
}
