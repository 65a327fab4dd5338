import escapeHtml from 'escape-html';

/** Text that is already HTML. Only `html` and constants of our own make one. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join('');
  return content === false || content == null ? '' : escapeHtml(String(content));
}

/** Escapes whatever is put into it, and drops the template's own indentation. */
export function html(template: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(
    template.map((part, index) => part.replace(/\s+/g, ' ') + render(contents[index])).join(''),
  );
}
