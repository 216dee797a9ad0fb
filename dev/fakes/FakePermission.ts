import type { PermissionStatus } from '@/services/PermissionStatus';

/** A system permission that prompts only once, as on iOS. */
export class FakePermission {
  permissionStatus: PermissionStatus = 'undetermined';
  /** The student's answer to the system prompt. */
  promptResult: 'granted' | 'denied' = 'granted';

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  }
}
