.dev-screen {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.dev-lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 24px 14px;
  overflow-y: auto;
  background: #17252b;
  color: #fff;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
.dev-lock-screen time {
  margin: 8vh 0 4vh;
  font-size: 64px;
  font-weight: 200;
}
.dev-lock-screen article {
  display: grid;
  justify-items: start;
  box-sizing: border-box;
  width: min(100%, 400px);
  padding: 14px 18px;
  border-radius: 22px;
  background: #f3f5f4;
  color: #17201f;
  overflow-wrap: anywhere;
}
.dev-lock-screen [data-kind='WARNING'] {
  order: 1;
}
.dev-lock-screen small {
  color: #566260;
}
.dev-lock-screen button {
  min-height: 48px;
  padding: 0;
  border: 0;
  background: none;
  color: #0b5f58;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.dev-lock-screen article button {
  margin-bottom: -10px;
}
.dev-lock-screen > button {
  order: 2;
  margin-top: auto;
  padding: 0 32px;
  border: 1px solid #b9c3ca;
  border-radius: 24px;
  color: inherit;
}
