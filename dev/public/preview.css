html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: #e7e9f0;
}
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}
input,
textarea {
  outline: none;
}
/* As on a phone: a multiline input grows with its text, and placeholderTextColor applies. */
textarea {
  field-sizing: content;
}
input:placeholder-shown,
textarea:placeholder-shown,
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor) !important;
}
