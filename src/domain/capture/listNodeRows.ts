import type { ScreenNode } from '../parsing/ScreenSnapshot';

export interface NodeRow {
  /** The node's path, joined with dots. */
  pathKey: string;
  /** 0 for a window's root node. */
  ancestorCount: number;
  node: ScreenNode;
}

/** Flattens the windows' trees in document order. */
export function listNodeRows(windows: ScreenNode[]): NodeRow[] {
  const rows: NodeRow[] = [];

  function visitNode(node: ScreenNode, pathKey: string, ancestorCount: number): void {
    rows.push({ pathKey, ancestorCount, node });
    node.children?.forEach((child, index) =>
      visitNode(child, `${pathKey}.${index}`, ancestorCount + 1),
    );
  }

  windows.forEach((root, index) => visitNode(root, String(index), 0));
  return rows;
}
