import type { ScreenProtection } from '@/infrastructure/platform/screen-protection';

export class FakeScreenProtection implements ScreenProtection {
  isEnabled = false;

  async enableProtection(): Promise<void> {
    this.isEnabled = true;
  }

  async disableProtection(): Promise<void> {
    this.isEnabled = false;
  }
}
