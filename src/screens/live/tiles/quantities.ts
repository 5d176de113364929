import type { TFunction } from 'i18next';
import { getPaceDistanceM } from '../../../domain/pace';
import type { Settings } from '../../../domain/settings';
import type { MachineType } from '../../../domain/workout';
import type { Formatter } from '../../../i18n/format';

export type QuantityId =
  | 'clock'
  | 'countdown'
  | 'pace'
  | 'distance'
  | 'power'
  | 'speed'
  | 'energy'
  | 'energyRate'
  | 'rate'
  | 'count'
  | 'heartRate'
  | 'strokeDistance'
  | 'driveLength'
  | 'driveTime'
  | 'force';

export interface ValueText {
  text: string;
  /** Follows `text`; empty if the quantity has no unit, or shows it beside the label. */
  unit: string;
}

export interface Quantity {
  formatValue(value: number | null): ValueText;
  /** The value with the widest text in an ordinary workout. */
  widestValue: number;
  /** A unit that stands beside the label, which leaves the whole width to the value. */
  labelUnit?: string;
}

interface QuantityContext extends Pick<Settings, 'hrMode' | 'maxHr' | 'paceUnit'> {
  t: TFunction;
  format: Formatter;
  machineType: MachineType;
}

const LAST_SECOND_OF_HOUR_TENTHS = 35_990;
const SLOW_PACE_500_TENTHS = 2400;

function createHeartRateQuantity({ t, format, hrMode, maxHr }: QuantityContext): Quantity {
  const bpmUnit = t('common.units.bpm');
  return {
    widestValue: maxHr,
    formatValue: hr => {
      const percent = format.formatNumber(hr === null ? null : (hr * 100) / maxHr);
      if (hrMode === 'pct') {
        return { text: percent, unit: '%' };
      }
      const hasPercent = hrMode === 'both' && hr !== null;
      return { text: format.formatNumber(hr), unit: hasPercent ? `${percent}%` : bpmUnit };
    },
  };
}

function createSpeedQuantity({ t, format, paceUnit, machineType }: QuantityContext): Quantity {
  const isImperial = paceUnit === 'perMile';
  const unit = t(isImperial ? 'live.units.mph' : 'live.units.kmh');
  const unitDistanceM = getPaceDistanceM(isImperial ? 'perMile' : 'perKm', machineType);
  return {
    widestValue: 10,
    formatValue: speedMps => ({
      text: format.formatNumber(speedMps === null ? null : (speedMps * 3600) / unitDistanceM, 1),
      unit,
    }),
  };
}

/** Translates each unit once, because values are formatted for every packet. */
export function createQuantities(context: QuantityContext): Record<QuantityId, Quantity> {
  const { t, format, machineType } = context;

  function createNumber(unit: string, widestValue: number, fractionDigits: number = 0): Quantity {
    return {
      widestValue,
      formatValue: value => ({ text: format.formatNumber(value, fractionDigits), unit }),
    };
  }

  return {
    clock: {
      widestValue: LAST_SECOND_OF_HOUR_TENTHS,
      formatValue: tenths => ({ text: format.formatClock(tenths), unit: '' }),
    },
    // Rounded up, so that 0:00 appears when the time is over.
    countdown: {
      widestValue: LAST_SECOND_OF_HOUR_TENTHS,
      formatValue: tenths => ({
        text: format.formatClock(tenths === null ? null : Math.ceil(tenths / 10) * 10),
        unit: '',
      }),
    },
    pace: {
      widestValue: SLOW_PACE_500_TENTHS,
      formatValue: tenths => ({ text: format.formatPace(tenths, machineType), unit: '' }),
      labelUnit: format.getPaceUnitLabel(machineType),
    },
    distance: createNumber(t('common.units.m'), 99_999),
    power: createNumber(t('common.units.watts'), 999),
    speed: createSpeedQuantity(context),
    energy: createNumber(t('common.units.kcal'), 999),
    energyRate: createNumber(t('live.units.kcalPerHour'), 9999),
    rate: createNumber(format.getRateUnitLabel(machineType), machineType === 'bike' ? 199 : 99),
    count: createNumber('', 9999),
    heartRate: createHeartRateQuantity(context),
    strokeDistance: createNumber(t('common.units.m'), 99, 1),
    driveLength: createNumber(t('common.units.m'), 9, 2),
    driveTime: createNumber(t('common.units.s'), 9, 2),
    force: createNumber(t('live.units.newtons'), 999),
  };
}
