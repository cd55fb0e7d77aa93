// The colours are those of src/ui/theme.js; functions are deployed without the app's source.
export const PAGE_STYLE = `
* { box-sizing: border-box; margin: 0 }
body { background: #101014; color: #fff; font: 15px/1.5 Inter, system-ui, sans-serif; --line: #7FB0FF }
main { display: grid; gap: 16px; max-width: 560px; margin: 0 auto; padding: 20px 16px 32px }
.track { --line: #FF5A36 }
header { display: flex; align-items: center; gap: 10px; font-size: 18px; font-weight: 800 }
h1 { font-size: 28px; font-weight: 800; line-height: 1.2; letter-spacing: -.5px; overflow-wrap: anywhere }
p, dt, figcaption { color: #A8A8B3 }
figure { overflow: hidden; border: 1px solid #23262F; border-radius: 16px; background: #1A1C22 }
figure svg { display: block; width: 100% }
figcaption { display: flex; justify-content: space-between; padding: 10px 14px; font-size: 13px }
dl { display: flex; gap: 12px }
dl div { display: flex; flex: 1; flex-direction: column-reverse; justify-content: flex-end }
dt { font-size: 13px }
dd { font-size: 26px; font-weight: 700; line-height: 1.2; white-space: nowrap }
dd small { color: #A8A8B3; font-size: 13px; font-weight: 400 }
a { padding: 14px; border-radius: 12px; background: #2563EB; color: #fff; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none }
a:active { opacity: .7 }
.map { background: radial-gradient(#30343F 1px, transparent 1.5px) 0 0 / 20px 20px }
.casing, .line { fill: none; stroke-linecap: round; stroke-linejoin: round }
.casing { stroke: #fff; stroke-width: 7 }
.line { stroke: var(--line); stroke-width: 4 }
.profile .line { stroke-width: 2 }
.area { fill: var(--line); opacity: .16 }
circle.start, circle.end { stroke: #fff; stroke-width: 3 }
.start { fill: #34D399 }
.end { fill: #101014 }
.note { font-size: 13px; text-align: center }
.missing { display: grid; gap: 12px; justify-items: center; padding-top: 16vh; text-align: center }
.missing path { fill: none; stroke: #3A3E4A; stroke-width: 5; stroke-linecap: round }
`;
