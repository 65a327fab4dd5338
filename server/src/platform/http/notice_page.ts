import { PALETTES } from '@vitrine/domain/core/palette';

/** A page of a few lines. Its parts are markup, so never pass it a user's text. */
export function noticePage(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title>
<style>
body { max-width: 30rem; margin: 0 auto; padding: 2rem 1rem; font: 1rem/1.4 system-ui; background: ${PALETTES.light.background}; color: ${PALETTES.light.text} }
a, button { display: block; box-sizing: border-box; width: 100%; border: 0; font: inherit; cursor: pointer; padding: .75rem; text-align: center; font-weight: bold; text-decoration: none; background: ${PALETTES.light.primary}; color: ${PALETTES.light.onPrimary} }
</style><main><h1>${title}</h1>${body}</main></html>`;
}
