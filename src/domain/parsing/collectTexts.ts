import { InvalidSnapshotError } from './InvalidSnapshotError';
import {
  MAX_DEPTH,
  MAX_NODE_COUNT,
  MAX_TEXT_LENGTH,
  type NodePath,
  type ScreenNode,
} from './ScreenSnapshot';

/** A node with its position in the tree. */
export interface TreeNode {
  node: ScreenNode;
  parent: TreeNode | null;
  childIndex: number;
  /** The subtree's texts are those from `textStartIndex` up to, but excluding, `textEndIndex`. */
  textStartIndex: number;
  textEndIndex: number;
}

export interface ScreenText {
  text: string;
  /** Whether `text` is the node's `contentDescription`. */
  isDescription: boolean;
  treeNode: TreeNode;
}

export function getNodePath({ parent, childIndex }: TreeNode): NodePath {
  const nodePath = parent ? getNodePath(parent) : [];
  nodePath.push(childIndex);
  return nodePath;
}

export function containsText(ancestor: TreeNode, { treeNode }: ScreenText): boolean {
  const textIndex = treeNode.textStartIndex;
  return textIndex >= ancestor.textStartIndex && textIndex < ancestor.textEndIndex;
}

function isScreenNode(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const { text = '', contentDescription = '', children } = value as Record<string, unknown>;
  return (
    typeof text === 'string' &&
    typeof contentDescription === 'string' &&
    (children === undefined || Array.isArray(children))
  );
}

/** Lists the texts of visible nodes in document order. Throws on a malformed or oversized tree. */
export function collectTexts(windows: ScreenNode[]): ScreenText[] {
  const texts: ScreenText[] = [];
  let nodeCount = 0;

  function visitNodes(nodes: ScreenNode[], parent: TreeNode | null, depth: number): void {
    nodeCount += nodes.length;
    if (nodeCount > MAX_NODE_COUNT) {
      throw new InvalidSnapshotError(
        `nodeCount=${nodeCount} exceeds MAX_NODE_COUNT=${MAX_NODE_COUNT}`,
      );
    }
    if (depth > MAX_DEPTH) {
      throw new InvalidSnapshotError(`depth=${depth} exceeds MAX_DEPTH=${MAX_DEPTH}`);
    }
    nodes.forEach((node, childIndex) => {
      const treeNode = { node, parent, childIndex, textStartIndex: texts.length, textEndIndex: 0 };
      if (!isScreenNode(node)) {
        throw new InvalidSnapshotError(`nodePath=${getNodePath(treeNode).join('.')} is malformed`);
      }
      const isDescription = !node.text;
      const text = isDescription ? node.contentDescription : node.text;
      if (text && text.length <= MAX_TEXT_LENGTH && node.visible !== false) {
        texts.push({ text, isDescription, treeNode });
      }
      if (node.children?.length) visitNodes(node.children, treeNode, depth + 1);
      treeNode.textEndIndex = texts.length;
    });
  }

  visitNodes(windows, null, 1);
  return texts;
}
