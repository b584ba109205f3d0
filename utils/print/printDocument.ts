import { formatDateTime } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import type { RosterContext } from '@/domain/roster/rosterUpdate';

import { html, type Html } from './html';
import { PRINT_STYLES } from './printStyles';

export type PrintContext = RosterContext;

/** Starts on a new page, under its own heading. */
interface PrintSection {
  title: string;
  note: string;
  content: Html;
}

export function renderDocument(
  context: PrintContext,
  name: string,
  sections: PrintSection[],
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${joinDetails(context.event.name, name)}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        ${sections.map((section) => renderSection(context, section))}
      </body>
    </html>`.markup;
}

function renderSection({ event, competition, now }: PrintContext, section: PrintSection): Html {
  return html`<section>
    <header>
      <div>
        <p><b>${joinDetails(event.name, competition.name)}</b></p>
        <h1>${section.title}</h1>
        <p>${joinDetails(event.venueName, section.note)}</p>
      </div>
      <aside><b>Dinkwell</b><small>Printed ${formatDateTime(now, event.timeZone)}</small></aside>
    </header>
    ${section.content}
  </section>`;
}
