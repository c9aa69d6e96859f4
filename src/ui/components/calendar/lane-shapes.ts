import type { AgendaStatus } from '@/models/doses/agenda';

/** SVG path data for each way of painting. A whole lane is one path per layer. */
export type LanePaths = Record<'tinted' | 'dotted' | 'solid' | 'outlined' | 'flip', string>;

/** A rectangle whose `y` is its vertical center. */
export type Box = { x: number; y: number; width: number; height: number };

export type LaneSymbol = AgendaStatus | 'on' | 'off' | 'flip';

function createPillPath({ x, y, width, height }: Box): string {
  const radius = Math.min(width, height) / 2;
  const length = width - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${x + radius} ${y - radius}h${length}${arc} ${2 * radius}h${-length}${arc} ${-2 * radius}z`;
}

function createLinePath({ x, y, width }: Box): string {
  return `M${x} ${y}h${width}`;
}

function createDotPath({ x, y, width, height }: Box): string {
  const diameter = Math.max(4, height / 2);
  return createPillPath({ x: x + (width - diameter) / 2, y, width: diameter, height: diameter });
}

function createSlashesPath({ x, y, width, height }: Box): string {
  const slash = `l${height / 2} ${-height}`;
  const left = x + width / 2 - height / 4;
  return `M${left - 2} ${y + height / 2}${slash}M${left + 2} ${y + height / 2}${slash}`;
}

function createDiamondPath({ x, y, width, height }: Box): string {
  const radius = height / 2 + 2.5;
  return `M${x + width / 2} ${y - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
}

const SHAPES: Record<LaneSymbol, { layer: keyof LanePaths; createPath: (box: Box) => string }> = {
  on: { layer: 'tinted', createPath: createPillPath },
  off: { layer: 'dotted', createPath: createLinePath },
  flip: { layer: 'flip', createPath: createDiamondPath },
  logged: { layer: 'solid', createPath: createPillPath },
  missed: { layer: 'outlined', createPath: createPillPath },
  skipped: { layer: 'outlined', createPath: createSlashesPath },
  open: { layer: 'solid', createPath: createDotPath },
  planned: { layer: 'solid', createPath: createDotPath },
};

export type PositionedSymbol = { symbol: LaneSymbol; box: Box };

export function createLanePaths(symbols: readonly PositionedSymbol[]): LanePaths {
  const paths = { tinted: '', dotted: '', solid: '', outlined: '', flip: '' };
  for (const { symbol, box } of symbols) {
    const { layer, createPath } = SHAPES[symbol];
    paths[layer] += createPath(box);
  }
  return paths;
}
