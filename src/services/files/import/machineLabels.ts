import type { MachineType } from '../../../domain/workout';
import { normalizeKeyword } from './csvTable';

/** Keys are as `normalizeKeyword` returns them. */
const MACHINES_BY_LABEL = new Map<string, MachineType>([
  ['rowerg', 'rower'],
  ['indoorrower', 'rower'],
  ['rower', 'rower'],
  ['dynamic', 'rower'],
  ['dynamicrowerg', 'rower'],
  ['dynamicindoorrower', 'rower'],
  ['slides', 'rower'],
  ['rowergonslides', 'rower'],
  ['indoorroweronslides', 'rower'],
  ['skierg', 'ski'],
  ['bikeerg', 'bike'],
]);

export function findMachineType(label: string): MachineType | undefined {
  return MACHINES_BY_LABEL.get(normalizeKeyword(label));
}
