import { html } from '../platform/html';

/** A browser goes on to the order. The app closes its WebView at this address, though Android may show it first. */
export function returnPage(orderId: string): string {
  // prettier-ignore
  return html`<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark"><meta http-equiv="refresh" content="0; url=/orders/${orderId}">
<title>Back to your order</title><link rel="icon" href="data:,">
<main><p><a href="/orders/${orderId}">Back to your order</a></p></main></html>`.markup;
}
