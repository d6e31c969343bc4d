@font-face {
  font-family: Jakarta;
  font-weight: 500;
  src: url(/assets/medium.ttf);
  font-display: swap;
}
@font-face {
  font-family: Jakarta;
  font-weight: 800;
  src: url(/assets/extra-bold.ttf);
  font-display: swap;
}
:root {
  --primary: #1f2a44;
  --muted: #5b647a;
  --border: #e4e7ee;
  --surface: #f4f5f9;
  --accent: #ffb627;
}
body {
  margin: 0;
  color: var(--primary);
  font:
    500 15px/1.55 Jakarta,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main,
footer {
  max-width: 640px;
  margin: 0 auto;
  padding: 20px;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-bottom: 0;
  font-size: 21px;
  font-weight: 800;
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
  border-top: 1px solid var(--border);
  color: var(--muted);
  font-size: 13px;
}
h1 {
  margin: 8px 0;
  font-size: 28px;
  line-height: 34px;
}
h2 {
  margin: 28px 0 4px;
  font-size: 17px;
}
a {
  color: inherit;
}
ul,
ol {
  padding-left: 22px;
}
li + li {
  margin-top: 6px;
}
.card ol {
  margin: 0;
}
.muted {
  color: var(--muted);
}
.multiline {
  white-space: pre-line;
}
.card {
  margin: 16px 0;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}
.row {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 4px 0;
}
.amount {
  font-size: 28px;
  font-weight: 800;
}
.badge {
  display: inline-block;
  margin: 0 4px 6px 0;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--surface);
  font-size: 13px;
}
.badge.success {
  background: #e1f5ee;
  color: #0b7a5b;
}
.photos {
  display: flex;
  gap: 8px;
  margin-bottom: 16px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.photos img {
  width: 100%;
  flex: none;
  aspect-ratio: 3 / 2;
  border-radius: 22px;
  object-fit: cover;
  scroll-snap-align: center;
}
.button {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin: 12px 0;
  padding: 15px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: white;
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
}
.button.secondary {
  background: var(--surface);
  color: var(--primary);
}
