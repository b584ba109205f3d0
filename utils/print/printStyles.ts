import { Html } from './html';

/** Black and gray rules without fills, since printers drop backgrounds. Fits Letter and A4. */
export const PRINT_STYLES = new Html(`<style>
  @page { margin: 0.5in; }
  * { box-sizing: border-box; }
  body { margin: 0; color: black; font: 13px/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  section + section { break-before: page; }
  header { display: flex; gap: 24px; justify-content: space-between; align-items: flex-end;
    margin-bottom: 12px; padding-bottom: 8px; border-bottom: 3px solid black; }
  header aside { flex: none; text-align: right; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 24px; line-height: 1.15; }
  h2 { padding: 14px 0 4px; font-size: 16px; break-after: avoid; }
  h1, p, td { overflow-wrap: anywhere; }
  small { display: block; color: dimgray; font-size: 11px; font-weight: normal; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; break-inside: avoid; }
  table.long { break-inside: auto; }
  tr { break-inside: avoid; }
  th { padding: 3px 6px; color: dimgray; font-size: 11px; text-align: left; border-bottom: 1px solid black; }
  th.title { padding: 0; color: black; border: 0; }
  td { height: 34px; padding: 3px 6px; border-bottom: 1px solid silver; }
  .centered { text-align: center; }
  .winner { font-weight: bold; }
  .undecided { color: dimgray; font-style: italic; }
  .game { display: inline-block; margin: 0 3px; white-space: nowrap; }
  .points { display: inline-block; width: 26px; height: 24px; border: 1px solid gray; border-radius: 4px;
    font-weight: bold; line-height: 22px; text-align: center; vertical-align: middle; }
  .points + .points { margin-left: 2px; }
  .grid { width: calc(100% - 1px); }
  .grid td { height: 46px; border: 1px solid gray; }
  .grid .result { padding: 2px; font-size: 12px; text-align: center; white-space: nowrap; }
  .rounds, .bracket { position: relative; }
  .rounds { height: 22px; font-weight: bold; }
  .rounds div, .bracket svg, .card { position: absolute; }
  .bracket path { fill: none; stroke: black; }
  .card { border: 1px solid black; border-radius: 6px; }
  .card div { display: flex; gap: 5px; align-items: center; height: calc((100% - 13px) / 2);
    padding: 0 5px; border-bottom: 1px solid silver; font-size: 12px; line-height: 14px; }
  .card .name { display: -webkit-box; flex: 1; overflow: hidden; overflow-wrap: anywhere;
    -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
  .card b { min-width: 14px; text-align: right; }
  .card .undecided { align-self: flex-start; font-size: 9px; }
  .card > small { padding: 0 5px; overflow: hidden; font-size: 9px; line-height: 13px; white-space: nowrap; }
</style>`);
