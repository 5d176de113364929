import { useRef, useState, type ReactElement } from 'react';
import type { PreviewApi } from '../PreviewApi';
import { SimulatorControls } from '../simulator/SimulatorControls';
import { HistoryControls } from './HistoryControls';

const TIME_SCALES = [1, 2, 5, 10, 30];

/** The app runs in an iframe, so that its window size and modals are those of the phone frame. */
export function PreviewShell(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<PreviewApi | null>(null);
  const [isLandscape, setIsLandscape] = useState(false);

  function restartApp(): void {
    setPreview(null);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <div className="shell">
      <div className={isLandscape ? 'phone landscape' : 'phone'}>
        <iframe
          ref={frameRef}
          title="Splitline"
          src="./app.html"
          onLoad={event => setPreview(event.currentTarget.contentWindow?.preview ?? null)}
        />
      </div>
      <div className="controls">
        {preview && (
          <>
            <fieldset>
              <legend>Phone</legend>
              <label>
                Landscape
                <input
                  type="checkbox"
                  checked={isLandscape}
                  onChange={event => setIsLandscape(event.target.checked)}
                />
              </label>
              <label>
                Time scale
                <select onChange={event => preview.clock.setTimeScale(Number(event.target.value))}>
                  {TIME_SCALES.map(scale => (
                    <option key={scale} value={scale}>
                      {scale}×
                    </option>
                  ))}
                </select>
              </label>
              <button onClick={restartApp}>Restart the app</button>
            </fieldset>
            <SimulatorControls simulator={preview.simulator} />
            <HistoryControls preview={preview} onChanged={restartApp} />
          </>
        )}
      </div>
    </div>
  );
}
