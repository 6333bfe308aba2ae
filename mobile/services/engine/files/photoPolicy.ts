import type { Drafts } from '../../../types/capture';
import type { FileEntry } from '../storage/entries';

export const WAITS_FOR_WIFI = 'Waiting for Wi-Fi.';

const SETTING = 'photos-on-wifi-only';

interface Host {
  drafts: Drafts;
  outbox: { lastSeq: number };
  ports: { isOnWifi?(): Promise<boolean> };
  changed(): void;
}

/** Decides whether photos may use the present connection. Signatures always may. */
export class PhotoPolicy {
  /** True for a file that must wait for Wi-Fi. It is a new function whenever its answers may have changed. */
  holds = (file: FileEntry): boolean => this.mustWait(file);
  private onWifi = false;
  /** Photos saved up to this one go on any connection, until the app closes. */
  private releasedSeq = 0;

  constructor(private readonly host: Host) {}

  get wifiOnly(): boolean {
    return this.host.drafts.get(SETTING) !== undefined;
  }

  async setWifiOnly(wifiOnly: boolean): Promise<void> {
    this.releasedSeq = 0;
    await this.host.drafts.set(SETTING, wifiOnly ? 'on' : null).finally(() => this.announce());
  }

  /** Lets the photos that are waiting now go over mobile data. Later ones wait again. */
  sendNow(): void {
    this.releasedSeq = this.host.outbox.lastSeq;
    this.announce();
  }

  async checkConnection(): Promise<void> {
    if (!this.wifiOnly) return;
    const onWifi = (await this.host.ports.isOnWifi?.()) ?? true;
    if (onWifi === this.onWifi) return;
    this.onWifi = onWifi;
    this.announce();
  }

  private mustWait({ kind, seq }: FileEntry): boolean {
    return kind === 'photo' && this.wifiOnly && !this.onWifi && seq > this.releasedSeq;
  }

  private announce(): void {
    this.holds = (file) => this.mustWait(file);
    this.host.changed();
  }
}
