/** Markup that is safe to embed. Strings are escaped wherever they enter it. */
export type Html = { readonly markup: string };
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

export type TableColumn = { title: string; width?: string; isNumeric?: boolean };

function renderContent(content: HtmlContent): string {
  if (content === null || content === false) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + renderContent(values[index] ?? null));
  return { markup: parts.join('') };
}

/** The header row repeats on each printed page. */
export function renderTable(columns: readonly TableColumn[], rows: readonly HtmlContent[][]): Html {
  const classNames = columns.map(({ isNumeric }) => (isNumeric ? 'number' : ''));
  const headerCells = columns.map(
    ({ title, width = 'auto' }, index) =>
      buildHtml`<th class="${classNames[index]!}" style="width: ${width}">${title}</th>`,
  );
  const bodyRows = rows.map((row) => {
    const cells = row.map(
      (cell, index) => buildHtml`<td class="${classNames[index]!}">${cell}</td>`,
    );
    return buildHtml`<tr>${cells}</tr>`;
  });
  return buildHtml`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

/** Shows `emptyMessage` if `body` is false. */
export function renderSection(title: string, emptyMessage: string, body: HtmlContent): Html {
  return buildHtml`<h2>${title}</h2>${body || buildHtml`<p class="muted">${emptyMessage}</p>`}`;
}
