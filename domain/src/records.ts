/** ISO 8601 in UTC with milliseconds, as `toISOString` writes it, so that text order is time order. */
export type Timestamp = string;
/** `YYYY-MM-DD` in South African time. */
export type CalendarDate = string;

export const ROLES = ['admin', 'manager', 'employee'] as const;
export type Role = (typeof ROLES)[number];

export const SUBSCRIPTION_STATUSES = ['trial', 'active', 'past_due', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export interface Subscription {
  subscriptionStatus: SubscriptionStatus;
  trialEndsAt: Timestamp;
  /** Null until a first purchase, and when the operator has set a status with no end. */
  paidUntil: Timestamp | null;
}

export interface Company extends Subscription {
  id: string;
  name: string;
  /** A path on the server. It changes whenever the logo does. */
  logoUrl: string | null;
  primaryColor: string;
  secondaryColor: string;
  vatNumber: string | null;
  vatRate: number;
  hourlyRateCents: number;
  createdAt: Timestamp;
}

export interface User {
  id: string;
  companyId: string;
  email: string;
  fullName: string;
  role: Role;
  active: boolean;
}

export const CONTACT_FIELDS = ['contactName', 'phone', 'email'] as const;
export type ContactField = (typeof CONTACT_FIELDS)[number];

export interface Client extends Record<ContactField, string | null> {
  id: string;
  name: string;
  address: string;
  accountCode: string | null;
  /** When each contact field was last written, since each merges by itself. */
  contactEditedAt: Partial<Record<ContactField, Timestamp>>;
  updatedAt: Timestamp;
  deleted: boolean;
}

export interface Product {
  id: string;
  sku: string;
  name: string;
  unit: string;
  unitPriceCents: number;
  active: boolean;
}

export interface Store {
  id: string;
  name: string;
}

/** What a phone knows of a stock level. */
export interface StockOnHand {
  storeId: string;
  productId: string;
  quantity: number;
}

export interface StockLevel extends StockOnHand {
  lowThreshold: number | null;
  alertOpen: boolean;
}

export type MovementReason = 'job_use' | 'adjustment' | 'job_edit';

export const FIELD_TYPES = ['text', 'number', 'yesno', 'choice', 'check', 'date'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export interface FormField {
  key: string;
  label: string;
  type: FieldType;
  options?: string[];
  required: boolean;
}

/** One version of a form. A template's versions share its id and never change. */
export interface FormTemplate {
  id: string;
  name: string;
  version: number;
  fields: FormField[];
  archived: boolean;
}

/** Text, a choice and a date are strings; yes/no and a tick are booleans; null clears an answer. */
export type Answer = string | number | boolean | null;
export type Answers = Record<string, Answer>;
