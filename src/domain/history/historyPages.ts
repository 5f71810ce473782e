import type { Offer } from '../offer/Offer';

/** Keeps a stored page far below the 2 MB that Android can read in one value. */
const MAX_PAGE_SIZE = 100;

/**
 * Offers of one UTC day, in arrival order. A list of pages is sorted by `key`. The functions here
 * keep the reference of each page that they do not change, so that only changed pages are written.
 */
export interface HistoryPage {
  /** The `receivedAt` and `id` of the offer that started the page. */
  key: string;
  offers: readonly Offer[];
}

export type HistoryPages = readonly HistoryPage[];

/** The `YYYY-MM-DD` prefix of an ISO time or of a page key. */
export function getUtcDay(isoTime: string): string {
  return isoTime.slice(0, 10);
}

/** The index at which `key` would be inserted. Searches from the end, where recent pages are. */
function findInsertionIndex(pages: HistoryPages, key: string): number {
  let index = pages.length;
  while ((pages[index - 1]?.key ?? '') > key) index -= 1;
  return index;
}

/** The pages from the UTC day of `isoTime` onwards. */
export function listPagesSince(pages: HistoryPages, isoTime: string): HistoryPages {
  return pages.slice(findInsertionIndex(pages, getUtcDay(isoTime)));
}

function listPagesOfDay(pages: HistoryPages, { receivedAt }: Offer): HistoryPages {
  return listPagesSince(pages, receivedAt).filter(({ key }) =>
    key.startsWith(getUtcDay(receivedAt)),
  );
}

function findPage(pages: HistoryPages, offer: Offer): HistoryPage | undefined {
  return listPagesOfDay(pages, offer).find(page => page.offers.some(({ id }) => id === offer.id));
}

function setPageOffers(pages: HistoryPages, page: HistoryPage, offers: Offer[]): HistoryPages {
  const updatedPages = pages.slice();
  updatedPages[pages.lastIndexOf(page)] = { key: page.key, offers };
  return updatedPages;
}

export function appendOffer(pages: HistoryPages, offer: Offer): HistoryPages {
  const lastPage = listPagesOfDay(pages, offer).at(-1);
  if (lastPage && lastPage.offers.length < MAX_PAGE_SIZE) {
    return setPageOffers(pages, lastPage, [...lastPage.offers, offer]);
  }
  const key = `${offer.receivedAt}_${offer.id}`;
  const updatedPages = pages.slice();
  updatedPages.splice(findInsertionIndex(pages, key), 0, { key, offers: [offer] });
  return updatedPages;
}

/** Returns `pages` itself if no record has the offer's ID. */
export function replaceOffer(pages: HistoryPages, offer: Offer): HistoryPages {
  const page = findPage(pages, offer);
  if (!page) return pages;
  const offers = page.offers.map(stored => (stored.id === offer.id ? offer : stored));
  return setPageOffers(pages, page, offers);
}

export function upsertOffer(pages: HistoryPages, offer: Offer): HistoryPages {
  const updatedPages = replaceOffer(pages, offer);
  return updatedPages === pages ? appendOffer(pages, offer) : updatedPages;
}

export function removeOffer(pages: HistoryPages, offer: Offer): HistoryPages {
  const page = findPage(pages, offer);
  if (!page) return pages;
  const offers = page.offers.filter(({ id }) => id !== offer.id);
  return setPageOffers(pages, page, offers);
}

/** Drops the pages of earlier UTC days. A page of the cutoff's own day stays, even if emptied. */
export function removeOffersBefore(pages: HistoryPages, cutoff: string): HistoryPages {
  return listPagesSince(pages, cutoff).map(page => {
    if (!page.key.startsWith(getUtcDay(cutoff))) return page;
    const offers = page.offers.filter(({ receivedAt }) => receivedAt >= cutoff);
    return offers.length === page.offers.length ? page : { key: page.key, offers };
  });
}

/** Where both lists have a key, the page from `currentPages` is the newer one. */
export function mergePages(storedPages: HistoryPages, currentPages: HistoryPages): HistoryPages {
  const pagesByKey = new Map([...storedPages, ...currentPages].map(page => [page.key, page]));
  return [...pagesByKey.values()].sort((left, right) => (left.key < right.key ? -1 : 1));
}
