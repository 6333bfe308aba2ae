import type { PhoneReport } from '@jobcard/domain';

export type ReportFields = Partial<PhoneReport>;

/** Tells the office of this phone's version and unsent work. Only what has changed is sent. */
export class PhoneReporter {
  private heard: ReportFields = {};

  /** `sending` is how many ops travel with the report, and so will no longer be waiting. */
  constructor(private readonly current: (sending: number) => ReportFields) {}

  get hasNews(): boolean {
    return Object.keys(this.news(0)).length > 0;
  }

  async sendWith<T>(request: (news: ReportFields) => Promise<T>, sending = 0): Promise<T> {
    const [news, heard] = [this.news(sending), this.heard];
    // If the reply is lost, the server may have either the old values or the new.
    if (Object.keys(news).length > 0) this.forget();
    const reply = await request(news);
    this.heard = { ...heard, ...news };
    return reply;
  }

  forget(): void {
    this.heard = {};
  }

  private news(sending: number): ReportFields {
    const heard = new Map(Object.entries(this.heard));
    return Object.fromEntries(
      Object.entries(this.current(sending)).filter(([name, value]) => value !== heard.get(name)),
    );
  }
}
