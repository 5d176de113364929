import { useEffect, useReducer, type ReactElement } from 'react';
import { ChoiceControl } from './ChoiceControl';
import { ATHLETE_CONTROLS, LINK_CONTROLS, WORKOUT_SETUPS } from './controlChoices';
import type { PreviewSimulator } from './createPreviewSimulator';

const REFRESH_INTERVAL_MS = 500;

interface SimulatorControlsProps {
  simulator: PreviewSimulator;
}

export function SimulatorControls({ simulator }: SimulatorControlsProps): ReactElement {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const settings = simulator.getSettings();
  const { workout, rowingDelayMs } = simulator.getErgState();
  const isRowing = rowingDelayMs !== null;

  function renderControls(controls: typeof ATHLETE_CONTROLS): ReactElement[] {
    return controls.map(({ key, label, choices }) => (
      <ChoiceControl<unknown>
        key={key}
        label={label}
        choices={choices}
        value={settings[key]}
        onChange={value => {
          simulator.update({ [key]: value });
          refresh();
        }}
      />
    ));
  }

  return (
    <div onClick={refresh}>
      <fieldset>
        <legend>Athlete</legend>
        <button onClick={() => (isRowing ? simulator.stopRowing() : simulator.startRowing())}>
          {isRowing ? 'Stop rowing' : 'Start rowing'}
        </button>
        {renderControls(ATHLETE_CONTROLS)}
      </fieldset>
      <fieldset>
        <legend>Monitor</legend>
        <p>
          {workout.stage}, {workout.counters.timeSec.toFixed(0)} s,{' '}
          {workout.counters.distanceM.toFixed(0)} m
        </p>
        <button onClick={simulator.pressMenu}>Press Menu</button>
        {WORKOUT_SETUPS.map(({ label, value }) => (
          <button key={label} onClick={() => simulator.setUpWorkout(value)}>
            Set up {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Connection</legend>
        {renderControls(LINK_CONTROLS)}
      </fieldset>
    </div>
  );
}
