import { addTopMargin, createStack, type PdfElement } from './elements';

export interface Section {
  /** Stays with the first block, and repeats on each page where the section continues. */
  heading: PdfElement;
  /** A page break falls only between two blocks. */
  blocks: PdfElement[];
}

interface Block {
  element: PdfElement;
  height: number;
  heading: PdfElement;
  headingHeight: number;
  isSectionStart: boolean;
}

interface Plan {
  cost: number;
  pages: Block[][];
}

const SECTION_GAP = 26;
/** Equals the cost of a page with a `slackRatio` of 0.4. */
const SPLIT_COST = 0.4 ** 2;
const PAGE_COST = 0.3;
/** The last page may be this empty at no cost. */
const FREE_LAST_PAGE_SLACK = 0.45;

/** Keeps a note or a total on the same page as the row before it. */
export function attachToLastBlock(blocks: PdfElement[], trailer: PdfElement): PdfElement[] {
  return [...blocks.slice(0, -1), createStack([...blocks.slice(-1), trailer])];
}

function measureBlocks(sections: Section[], width: number): Block[] {
  return sections.flatMap(({ heading, blocks }) => {
    const headingHeight = heading(width).height;
    return blocks.map((element, index) => ({
      element,
      height: element(width).height,
      heading,
      headingHeight,
      isSectionStart: index === 0,
    }));
  });
}

function getOccupiedHeight(block: Block, isPageStart: boolean): number {
  if (isPageStart) return block.headingHeight + block.height;
  return block.height + (block.isSectionStart ? SECTION_GAP + block.headingHeight : 0);
}

function getPageCost(slackRatio: number, nextBlock: Block | undefined): number {
  if (!nextBlock) return PAGE_COST + 4 * Math.max(0, slackRatio - FREE_LAST_PAGE_SLACK) ** 2;
  return PAGE_COST + slackRatio ** 2 + (nextBlock.isSectionStart ? 0 : SPLIT_COST);
}

/** Chooses the cheapest set of breaks. Filling pages greedily can leave one row on the last. */
function breakIntoPages(blocks: Block[], pageHeight: number): Block[][] {
  const plansByStart = new Map<number, Plan>([[blocks.length, { cost: 0, pages: [] }]]);
  for (let start = blocks.length - 1; start >= 0; start -= 1) {
    let bestPlan: Plan = { cost: Infinity, pages: [] };
    let usedHeight = 0;
    for (const [offset, block] of blocks.slice(start).entries()) {
      usedHeight += getOccupiedHeight(block, offset === 0);
      if (usedHeight > pageHeight && offset > 0) break;
      const end = start + offset + 1;
      const rest = plansByStart.get(end) ?? bestPlan;
      const cost = rest.cost + getPageCost(1 - usedHeight / pageHeight, blocks[end]);
      if (cost < bestPlan.cost)
        bestPlan = { cost, pages: [blocks.slice(start, end), ...rest.pages] };
    }
    plansByStart.set(start, bestPlan);
  }
  return plansByStart.get(0)?.pages ?? [];
}

function createPageContent(blocks: Block[]): PdfElement {
  return createStack(
    blocks.flatMap(({ element, heading, isSectionStart }, index) => {
      if (index === 0) return [heading, element];
      return isSectionStart ? [addTopMargin(heading, SECTION_GAP), element] : [element];
    }),
  );
}

/** Returns the content of each page. */
export function paginateSections(
  sections: Section[],
  width: number,
  pageHeight: number,
): PdfElement[] {
  return breakIntoPages(measureBlocks(sections, width), pageHeight).map(createPageContent);
}
