import type { JobStatus } from '../card/types';
import type { Product, StockLevel, Timestamp } from '../records';

/** Pass `next` back as `?after=` for the following page. */
export interface Page<T> {
  items: T[];
  next?: string;
}

export interface ProductListItem extends Product {
  /** A store that is not listed has never held it. */
  levels: StockLevel[];
}

export interface TransferReply {
  from: StockLevel;
  to: StockLevel;
}

export interface StockAlert {
  id: string;
  storeId: string;
  storeName: string;
  productId: string;
  productName: string;
  sku: string;
  unit: string;
  quantity: number;
  lowThreshold: number;
  openedAt: Timestamp;
  acknowledgedAt: Timestamp | null;
}

export interface AlertPage extends Page<StockAlert> {
  unacknowledged: number;
}

export interface JobListItem {
  id: string;
  number: string;
  status: JobStatus;
  description: string;
  scheduledAt: Timestamp;
  completedAt: Timestamp | null;
  clientId: string;
  clientName: string;
  assigneeId: string;
  assigneeName: string;
  needsReview: boolean;
}
