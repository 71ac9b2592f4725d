* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #eef1f6;
  color: #1a1a1a;
  font:
    15px/1.45 system-ui,
    Roboto,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 24px;
  background: #0d47a1;
  color: #fff;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 0;
  font-size: 17px;
}
p {
  margin: 0;
}
a {
  color: #0d47a1;
  font-weight: 600;
}
code {
  font-weight: 700;
  white-space: nowrap;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 24px;
}
iframe {
  width: 380px;
  height: min(780px, 100vh - 112px);
  min-height: 600px;
  border: 10px solid #1a1a1a;
  border-radius: 36px;
  background: #fff;
}
.panels {
  flex: 1 1 340px;
  max-width: 1000px;
  columns: 340px;
  column-gap: 16px;
}
section {
  display: grid;
  gap: 10px;
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid #dde2ea;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}
ul {
  max-height: 340px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
li {
  padding: 8px 0;
  border-top: 1px solid #e8ebf0;
  overflow-wrap: anywhere;
}
.hint {
  color: #525252;
  font-size: 14px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row > :first-child:not(button, .chip) {
  flex: 1;
}
.chip {
  padding: 1px 8px;
  border-radius: 99px;
  background: #e3f2fd;
  color: #0d47a1;
  font-size: 13px;
  font-weight: 600;
}
.error {
  color: #9b1515;
}
.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: end;
  gap: 8px;
}
label {
  display: grid;
  gap: 2px;
  font-size: 13px;
  font-weight: 600;
}
input,
select,
button {
  min-width: 0;
  min-height: 38px;
  padding: 0 12px;
  border: 1px solid #757575;
  border-radius: 10px;
  background: #fff;
  font:
    15px system-ui,
    Roboto,
    sans-serif;
}
button {
  border: 0;
  background: #e3f2fd;
  color: #0d47a1;
  font-weight: 700;
  cursor: pointer;
}
button[type='submit'] {
  background: #0d47a1;
  color: #fff;
}
@media (min-width: 820px) {
  iframe {
    position: sticky;
    top: 24px;
  }
}
