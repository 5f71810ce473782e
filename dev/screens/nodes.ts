import type { ScreenNode } from '../../src/domain/parsing/ScreenSnapshot';

export function createText(text: string): ScreenNode {
  return { className: 'android.widget.TextView', text };
}

export function createIcon(contentDescription: string): ScreenNode {
  return { className: 'android.widget.ImageView', contentDescription };
}

export function createButton(text: string): ScreenNode {
  return { className: 'android.widget.Button', text, clickable: true };
}

/** A string child becomes a text node. */
export function createGroup(...children: (ScreenNode | string)[]): ScreenNode {
  return {
    className: 'android.view.View',
    children: children.map(child => (typeof child === 'string' ? createText(child) : child)),
  };
}

export function createClickableGroup(...children: (ScreenNode | string)[]): ScreenNode {
  return { ...createGroup(...children), clickable: true };
}
