export type Child = Node | string | false | null;

/** Creates an element. False and null children are skipped. */
export function createElement(tagName: string, className: string, ...children: Child[]) {
  const element = Object.assign(document.createElement(tagName), { className });
  element.append(...children.filter((child) => child !== false && child !== null));
  return element;
}

export function createButton(
  className: string,
  properties: { onclick(): void; disabled?: boolean; ariaLabel?: string },
  ...children: Child[]
) {
  return Object.assign(createElement('button', className, ...children), properties);
}
