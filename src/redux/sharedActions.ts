import { createAction } from '@reduxjs/toolkit';
import type { Country } from '../domain/country';
import type { Offer } from '../domain/offer/Offer';
import type { ClockReading } from '../domain/time';

// Several slices handle each of these actions, so no offer meets a half-updated state.

/** Resets the fare rule, so dispatch it only when the country differs. */
export const changeCountry = createAction<Country>('app/changeCountry');

export const updateTime = createAction<ClockReading>('app/updateTime');

/** Adds a history record, or replaces the one with the same ID. */
export const recordOffer = createAction<Offer>('app/recordOffer');

export const deleteOffer = createAction<Offer>('app/deleteOffer');

export const deleteAllOffers = createAction('app/deleteAllOffers');
