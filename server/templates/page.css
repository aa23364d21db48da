* {
  box-sizing: border-box;
}
body {
  max-width: 472px;
  margin: 0 auto;
  padding: 12vh 16px 32px;
  background: #faf7f5;
  color: #3d3734;
  font: 1rem/1.5 system-ui, sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}
header,
h1 {
  font: 1.75rem/1.2 'Cormorant Garamond', Georgia, serif;
}
header {
  margin-bottom: 20px;
  color: #8f5a5a;
  font-size: 2rem;
}
h1 {
  margin: 0;
  color: #191716;
}
h1:is(:lang(ar), :lang(hi), :lang(ja), :lang(zh)) {
  font: 600 1.5rem/1.4 system-ui, sans-serif;
}
main {
  padding: 32px 24px;
  border: 1px solid #e8e0db;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 3px 10px #3d37340d;
}
p {
  margin: 12px 0 0;
}
label {
  display: block;
  margin: 24px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: start;
}
input,
.button {
  display: block;
  width: 100%;
  padding: 14px 16px;
  border-radius: 14px;
  font: inherit;
}
input {
  border: 1px solid #968981;
  color: #191716;
}
.button {
  margin-top: 24px;
  border: 0;
  background: #9c686d;
  color: #fff;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.destructive {
  background: #d22b1e;
}
.button:is(:hover, :active) {
  filter: brightness(0.9);
}
:focus-visible {
  outline: 2px solid #8f5a5a;
  outline-offset: 2px;
}
.address {
  margin-top: 20px;
  padding: 12px;
  border-radius: 12px;
  background: #f7ecec;
  font-weight: 600;
}
#error {
  margin-top: 8px;
  color: #d22b1e;
  font-size: 0.875rem;
  text-align: start;
}
footer {
  margin-top: 8px;
  color: #665e59;
  font-size: 0.875rem;
}
footer a {
  display: inline-block;
  padding: 12px 0;
  color: #8f5a5a;
}
