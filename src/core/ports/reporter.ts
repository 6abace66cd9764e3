export interface ReportTags {
  /** The part of the app that failed. Never notes or user text. */
  readonly area: string;
}

export type Report = (error: unknown, tags: ReportTags) => void;
