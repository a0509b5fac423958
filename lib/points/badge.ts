import {
  CATEGORIES,
  CUSTOM_KINDS,
  OPERATORS,
  type Category,
  type CustomKind,
  type Operator,
} from '@/constants/categories';
import { COLOR } from '@/constants/tokens';

/** A coloured three-letter tag, as markers and lists show it. */
interface Badge {
  tag: string;
  fill: string;
  ink: string;
}

export type BadgeId = Category | Operator | CustomKind;

export const BADGES = Object.fromEntries([
  ...Object.entries(CATEGORIES),
  ...Object.entries(OPERATORS).map(([id, { fill, ink }]) => [id, { tag: CATEGORIES.tower.tag, fill, ink }]),
  ...Object.entries(CUSTOM_KINDS).map(([id, { tag }]) => [
    id,
    { tag, fill: COLOR.surface, ink: COLOR.primary },
  ]),
]) as Record<BadgeId, Badge>;

/** The network that a source's spelling of an operator stands for, if it is one with its own colour. */
export function findOperator(name: string): Operator | undefined {
  return (Object.keys(OPERATORS) as Operator[]).find((id) => OPERATORS[id].spelling.test(name));
}

export function badgeOf({ category, operator }: { category: Category; operator?: string }): BadgeId {
  return (category === 'tower' && operator && findOperator(operator)) || category;
}
