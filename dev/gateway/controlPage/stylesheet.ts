export const STYLESHEET = `
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 1240px; margin: auto; padding: 28px 20px; color-scheme: dark;
  background: #060a16; color: #f1f5fb; font: 14px/1.4 system-ui, sans-serif;
}
header { display: flex; flex-wrap: wrap; gap: 20px; align-items: center; margin-bottom: 20px; }
header > div { flex: 1 1 280px; }
h1 { font-size: 30px; }
h2 { margin-bottom: 8px; font-size: 16px; }
header p, small { display: block; color: #9aa8bf; }
figure {
  display: flex; flex-wrap: wrap; gap: 4px; align-items: center; padding: 4px 20px 4px 4px;
  border-radius: 14px; background: #fff; color: #060a16;
}
dl { display: grid; grid-template-columns: auto auto; gap: 8px 16px; padding: 12px; }
dt { color: #4a566b; }
dd { font-family: ui-monospace, monospace; font-weight: 700; }
main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 520px), 1fr)); gap: 16px; }
section { padding: 16px 18px 8px; border: 1px solid #222c42; border-radius: 14px; background: #101727; }
form {
  display: flex; flex-wrap: wrap; gap: 6px; align-items: center; min-height: 54px; padding: 8px 0;
  border-top: 1px solid #222c42;
}
form > div { flex: 1 0 auto; }
button, select {
  height: 34px; padding: 0 12px; border: 0; border-radius: 9px;
  background: #1c2740; color: inherit; font: inherit; cursor: pointer;
}
select { max-width: 160px; }
button:hover { background: #2a3959; }
button[aria-pressed='true'] { background: #3be27f; color: #04130a; font-weight: 600; }
`;
