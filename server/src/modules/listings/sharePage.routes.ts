import { getDisplayedPrice } from '@zaure/domain/displayedPrice';
import type { Listing } from '@zaure/domain/listings';
import { formatLocation } from '@zaure/domain/locations';
import { formatNaira } from '@zaure/domain/money';
import { isUuid } from '@zaure/domain/validation';
import { Router } from 'express';
import type { ServerContext } from '../../lib/context';
import { html, sendHtmlPage, type HtmlPage } from '../../lib/htmlPage';
import { findVerifiedListing } from './viewing.service';

const UNAVAILABLE_PAGE: HtmlPage = {
  title: 'Listing not available',
  body: html`
    <h1>This listing is not available</h1>
    <p class="muted">The owner may have paused it. There are more verified places in the app.</p>
    <a class="button" href="zaure://">Open Zaure</a>
  `,
};

function createSharePage(listing: Listing, publicUrl: string): HtmlPage {
  const { id, title, description, coverPhoto } = listing;
  const { totalKobo, periodLabel } = getDisplayedPrice(listing);
  const priceText = formatNaira(totalKobo);
  const locationText = formatLocation(listing.location);
  const summary = `${priceText} ${periodLabel}, with fees · ${locationText}`;

  return {
    title,
    head: html`
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Zaure" />
      <meta property="og:url" content="${publicUrl}/listings/${id}" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${summary}" />
      ${coverPhoto && html`<meta property="og:image" content="${coverPhoto.cardUrl}" />`}
      <meta name="twitter:card" content="summary_large_image" />
    `,
    body: html`
      ${coverPhoto && html`<img src="${coverPhoto.cardUrl}" alt="" />`}
      <h1>${title}</h1>
      <p class="muted">Verified · ${locationText}</p>
      <p><strong>${priceText}</strong> ${periodLabel}, with fees</p>
      <a class="button" href="zaure://listings/${id}">Open in Zaure</a>
      <p class="multiline">${description}</p>
    `,
  };
}

/** Chat apps neither link nor preview a zaure:// URL, so the app shares this page instead. */
export function createSharePageRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/listings/:id', async (request, response) => {
    const { id } = request.params;
    const listing = isUuid(id) ? await findVerifiedListing(context, id) : undefined;
    if (listing) sendHtmlPage(response, createSharePage(listing, context.publicUrl));
    else sendHtmlPage(response.status(404), UNAVAILABLE_PAGE);
  });

  return router;
}
