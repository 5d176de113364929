import type { TFunction } from 'i18next';
import { computePaceTenths, getPaceDistanceM, type PaceUnit } from '../../domain/pace';
import type { MachineType } from '../../domain/workout';
import type { DurationFormatter } from './durations';
import { joinUnit, MISSING_VALUE, type NumberFormatter } from './numbers';

export interface MeasureFormatter {
  /** `2,000 m`. */
  formatDistance(distanceM: number | null): string;
  /** Formats a stored pace in the user's pace unit, without the unit. */
  formatPace(pace500Tenths: number | null, machineType: MachineType): string;
  formatAveragePace(timeTenths: number, distanceM: number, machineType: MachineType): string;
  /** Returns the metres to which a displayed pace refers. */
  getDisplayPaceDistanceM(machineType: MachineType): number;
  /** `/500 m`, `/km` or `/mi`. */
  getPaceUnitLabel(machineType: MachineType): string;
  getRateUnitLabel(machineType: MachineType): string;
  /** Stroke rate, or Cadence on the bike. */
  getRateName(machineType: MachineType): string;
  /** Rate, or Cadence on the bike. */
  getShortRateName(machineType: MachineType): string;
  getMachineName(machineType: MachineType): string;
  getZoneName(zoneIndex: number): string;
}

const ZONE_NUMBERS = ['1', '2', '3', '4', '5', '6', '7'] as const;

export function createMeasureFormatter(
  { formatNumber, formatDuration }: NumberFormatter & DurationFormatter,
  paceUnit: PaceUnit,
  t: TFunction,
): MeasureFormatter {
  const metreUnit = t('common.units.m');

  function formatDistance(distanceM: number | null): string {
    return distanceM === null ? MISSING_VALUE : joinUnit(formatNumber(distanceM), metreUnit);
  }

  function getDisplayPaceDistanceM(machineType: MachineType): number {
    return getPaceDistanceM(paceUnit, machineType);
  }

  function formatAveragePace(
    timeTenths: number,
    distanceM: number,
    machineType: MachineType,
  ): string {
    return formatDuration(
      computePaceTenths(timeTenths, distanceM, getDisplayPaceDistanceM(machineType)),
    );
  }

  function getPaceUnitLabel(machineType: MachineType): string {
    if (paceUnit === 'perMile') {
      return t('common.units.perMile');
    }
    const distanceM = getDisplayPaceDistanceM(machineType);
    return `/${distanceM === 1000 ? t('common.units.km') : formatDistance(distanceM)}`;
  }

  return {
    formatDistance,
    formatPace: (pace500Tenths, machineType) =>
      formatAveragePace(pace500Tenths ?? 0, 500, machineType),
    formatAveragePace,
    getDisplayPaceDistanceM,
    getPaceUnitLabel,
    getRateUnitLabel: machineType =>
      t(machineType === 'bike' ? 'common.units.rpm' : 'common.units.spm'),
    getRateName: machineType =>
      t(machineType === 'bike' ? 'common.metrics.cadence' : 'common.metrics.strokeRate'),
    getShortRateName: machineType =>
      t(machineType === 'bike' ? 'common.metrics.cadence' : 'common.metrics.rate'),
    getMachineName: machineType => t(`common.machines.${machineType}`),
    getZoneName: zoneIndex => t(`common.zoneNames.${ZONE_NUMBERS[zoneIndex]}`),
  };
}
