import { compact, escape } from 'es-toolkit';

import { PAGE_STYLES } from './pageStyles.js';
import { formatCount, formatDistance } from '../../core/text/formatQuantity.js';
import {
  formatDuration,
  formatLocalTime,
  formatRoundedDuration,
} from '../../core/text/formatTime.js';
import { formatService } from '../../core/text/routeLabels.js';

const renderValue = (value) =>
  Array.isArray(value) ? value.map(renderValue).join('') : (value.markup ?? escape(String(value)));

/** A template tag that escapes every value, except the results of other `html` templates. */
const html = (strings, ...values) => ({
  markup: String.raw({ raw: strings }, ...values.map(renderValue)),
});

function renderRoute(route) {
  const formatTime = (time, pattern) =>
    formatLocalTime(Date.parse(time), route.utcOffsetMinutes, pattern);
  const summary = [
    formatService(route),
    formatTime(route.startedAt, 'd MMM yyyy'),
    formatDistance(route.distanceM, 'KM'),
    formatRoundedDuration(route.durationS),
    formatCount(route.stops.length, 'stop'),
  ];
  const rows = route.stops.map(
    (stop, index) =>
      html`<tr>
        <td><span class="disc">${stop.seq}</span></td>
        <th scope="row">
          ${stop.name}<small>${compact([stop.sharedStopId, stop.notes]).join(' · ')}</small>
        </th>
        <td><b>${formatTime(stop.passingTime, 'HH:mm:ss')}</b></td>
        <td>
          ${index ? formatDistance(stop.distFromPrevM, 'KM') : '–'}<small
            >${index ? formatDuration(stop.timeFromPrevS) : ''}</small
          >
        </td>
      </tr>`
  );
  return html`<article>
    <header>
      <h2>${route.name}</h2>
      <p>${summary.join(' · ')}</p>
      <p>${route.remoteId} · ${route.accountId}</p>
    </header>
    <table>
      <thead>
        <tr>
          <th>No.</th>
          <th>Stop</th>
          <th>Time</th>
          <th>From previous</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </article>`;
}

/** Returns the stand-in's page: its controls, then a timetable for each of `routes`. */
export function renderPage({ routes, isAvailable, linkCode }) {
  const emptyState = html`<p class="empty">
    No routes yet. Link the app, finish a route, then reload this page.
  </p>`;
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Timetables · scheduling stand-in</title>
        ${{ markup: `<style>${PAGE_STYLES}</style>` }}
      </head>
      <body>
        <main>
          <h1>Timetables <small>Stand-in for the scheduling service</small></h1>
          <div class="controls">
            <form action="/">
              <h2>Link code for the test operator</h2>
              <output aria-label="Link code">${linkCode}</output>
              <p>Enter it under Settings, Timetable account. It works once, for 10 minutes.</p>
              <button>New code</button>
            </form>
            <form action="/availability" method="post">
              <h2>Service</h2>
              <output aria-label="Service status" class="${isAvailable ? '' : 'error'}"
                >${isAvailable ? 'Accepting routes' : 'Answering 503'}</output
              >
              <p>While it answers 503, uploads stay pending and are tried again.</p>
              <button name="status" value="${isAvailable ? 503 : 200}">
                ${isAvailable ? 'Answer 503' : 'Accept routes'}
              </button>
            </form>
          </div>
          ${routes.length > 0 ? routes.map(renderRoute) : emptyState}
        </main>
      </body>
    </html>`.markup;
}
