@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: Digits;
  font-weight: 700;
  src: url('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf');
}

:root {
  --ball: #d9f24b;
  --on-ball: #0f172a;
  --blue: #1d4ed8;
  --primary: #7cc0ff;
  --field: #20232b;
  --muted: #94a3b8;
  --warning: #fbbf24;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 100vh;
  background: #181a20;
  color: white;
  font:
    700 15px/1.25 Inter,
    sans-serif;
}

footer {
  display: grid;
  gap: 12px;
  max-width: 280px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 500;
  text-align: center;
}

label {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  color: white;
  font-size: 15px;
}

button {
  border: 0;
  padding: 0;
  background: var(--field);
  color: inherit;
  font: inherit;
  cursor: pointer;
  &:enabled:active {
    opacity: 0.7;
  }
  &:disabled {
    cursor: default;
  }
}

.watch {
  overflow: hidden;
  border: 7px solid #2f333d;
  border-radius: 54px;
  background: black;
}

/* The display of a 46 mm Apple Watch, in points. */
#screen {
  overflow-y: auto;
  width: 208px;
  height: 248px;
  padding: 16px 14px;
  scrollbar-width: none;
}

.ball {
  background: var(--ball);
  color: var(--on-ball);
}

.blue {
  background: var(--blue);
}

.muted {
  color: var(--muted);
  font-size: 13px;
  font-weight: 500;
}

.warning {
  color: var(--warning);
  font-size: 13px;
}

.name {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.pill {
  flex: none;
  width: 100%;
  height: 44px;
  border-radius: 22px;
  &:disabled {
    opacity: 0.4;
  }
}

.message {
  display: grid;
  align-content: center;
  gap: 8px;
  min-height: 100%;
  text-align: center;
  text-wrap: balance;
}

.title,
.headline {
  font-size: 17px;
}

.schedule {
  display: grid;
  gap: 2px;
  & .pill {
    margin-block: 8px 4px;
  }
}

.timing {
  color: var(--ball);
}

.time {
  font: 700 46px/1 Digits;
}

.court {
  color: var(--primary);
  font: 700 32px/1 Digits;
}

.later-match {
  margin-top: 4px;
  padding: 10px;
  border-radius: 14px;
  background: var(--field);
}

.slot {
  font: 700 22px/1.2 Digits;
}

.score {
  display: flex;
  flex-direction: column;
  height: 100%;
  text-align: center;
  & p {
    flex: none;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.back {
  position: absolute;
  width: 44px;
  height: 44px;
  margin: -13px;
  background: none;
  color: var(--muted);
  font-size: 22px;
}

.sides {
  display: flex;
  flex: 1;
  gap: 6px;
  margin-block: 6px;
}

.side {
  display: grid;
  flex: 1;
  place-content: center;
  border-radius: 18px;
}

.points {
  font: 700 76px/1 Digits;
}

.serving::before {
  display: inline-block;
  width: 9px;
  height: 9px;
  margin: 0 5px 1px 0;
  border-radius: 50%;
  background: currentColor;
  content: '';
}

.undo::before {
  margin-right: 6px;
  content: '↩' / '';
}
