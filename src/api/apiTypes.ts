import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type LicenceResponse = Schemas['LicenceResponse'];
export type ErrorResponse = Schemas['ErrorResponse'];

export type TrialRequest = Schemas['TrialRequest'];
export type KeyRequest = Schemas['KeyRequest'];
export type PurchaseRequest = Schemas['PurchaseRequest'];

export type TrialRefusal = Schemas['TrialRefusal']['reason'];
export type KeyRefusal = Schemas['KeyRefusal']['reason'];
export type PurchaseRefusal = Schemas['PurchaseRefusal']['reason'];
