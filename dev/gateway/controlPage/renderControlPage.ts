import { toDataURL } from 'qrcode';

import type { FakeGateway } from '../FakeGateway';
import type { ControlButton, ControlRow, ControlSection } from './ControlSection';
import { listSections } from './listSections';
import { STYLESHEET } from './stylesheet';

/** `selectedValue` keeps the last chosen option selected after a form submission. */
export async function renderControlPage(
  gateway: FakeGateway,
  selectedValue: string,
): Promise<string> {
  const sections = listSections(gateway.controls);
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Trellis fake gateway</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>
      <div>
        <h1>Trellis fake gateway</h1>
        <p>Pair the app with this label. The app sees each change on its next poll.</p>
      </div>
      ${await renderLabel(gateway)}
    </header>
    <main>${sections.map((section) => renderSection(section, selectedValue)).join('')}</main>
  </body>
</html>`;
}

async function renderLabel({ controls, serial, adminCode, lanHost }: FakeGateway) {
  return `<figure>
    <img alt="QR code of the gateway label" src="${await toDataURL(controls.getLabelPayload())}">
    <dl>
      <dt>Model</dt><dd>${escapeHtml(controls.getSwitches().model)}</dd>
      <dt>Serial</dt><dd>${escapeHtml(serial)}</dd>
      <dt>Address</dt><dd>${escapeHtml(lanHost)}</dd>
      <dt>Admin code</dt><dd>${escapeHtml(adminCode)}</dd>
    </dl>
  </figure>`;
}

function renderSection({ title, rows }: ControlSection, selectedValue: string): string {
  const forms = rows.map((row) => renderRow(row, selectedValue));
  return `<section><h2>${escapeHtml(title)}</h2>${forms.join('')}</section>`;
}

function renderRow(row: ControlRow, selectedValue: string): string {
  const label = escapeHtml(row.label);
  return `<form method="post" action="/control" aria-label="${label}">
    <input type="hidden" name="row" value="${label}">
    <div>${label}<small>${escapeHtml(row.detail ?? '')}</small></div>
    ${renderSelect(row, selectedValue)}${row.buttons.map(renderButton).join('')}
  </form>`;
}

function renderSelect({ label, options }: ControlRow, selectedValue: string): string {
  if (!options) return '';
  const optionTags = options.map((option) => {
    const attributes = `value="${escapeHtml(option.value)}"${option.value === selectedValue ? ' selected' : ''}`;
    return `<option ${attributes}>${escapeHtml(option.label)}</option>`;
  });
  return `<select name="value" aria-label="${escapeHtml(label)}" required>${optionTags.join('')}</select>`;
}

function renderButton({ label, isSelected }: ControlButton): string {
  const pressedAttribute = isSelected === undefined ? '' : ` aria-pressed="${isSelected}"`;
  return `<button name="button" value="${escapeHtml(label)}"${pressedAttribute}>${escapeHtml(label)}</button>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
