:root {
  color-scheme: dark;
  accent-color: #8dc28a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

body {
  margin: 0;
  background: #2f3237;
  color: #fff;
}

.shell {
  display: flex;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
}

.phone {
  box-sizing: content-box;
  width: 390px;
  height: min(800px, 100vh - 88px);
  padding: 22px 6px;
  border: 6px solid #050505;
  border-radius: 48px;
  background: #050505;
  box-shadow: 0 24px 60px #0008;
}

.phone.landscape {
  width: 800px;
  height: 390px;
  padding: 6px 22px;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 24px;
}

.controls {
  display: grid;
  gap: 12px;
  width: 300px;
  max-height: 96vh;
  overflow-y: auto;
}

.controls fieldset {
  display: grid;
  gap: 8px;
  padding: 12px 16px 16px;
  border: 0;
  border-radius: 16px;
  background: #1e2024;
}

.controls legend {
  float: left;
  color: #8dc28a;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 1.3px;
  text-transform: uppercase;
}

.controls label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.controls button,
.controls select,
.controls input[type='number'] {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: #33373e;
  color: inherit;
  font: inherit;
}

@media (max-width: 760px) {
  .phone,
  .phone.landscape {
    width: 100vw;
    height: 100dvh;
    padding: 0;
    border: 0;
    border-radius: 0;
  }

  .phone iframe {
    border-radius: 0;
  }

  .shell {
    flex-direction: column;
    gap: 16px;
  }
}

.controls > div {
  display: contents;
}
