@import './fonts.css';

main {
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dedee3;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  user-select: none;
}

#phone * {
  outline: none;
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
#phone textarea {
  field-sizing: content;
}

@media (min-width: 800px) {
  #phone {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 48px;
    box-shadow: 0 0 0 5px #16181b;
  }
}

aside {
  width: 300px;
  max-height: 100vh;
  overflow-y: auto;
  color: #16181b;
  font: 14px/1.7 Poppins-Regular;

  h1,
  h2 {
    font-family: Poppins-SemiBold;
  }
  section {
    margin: 10px 0;
    padding: 12px 16px;
    border-radius: 16px;
    background: white;
  }
  label {
    display: block;
  }
  button,
  select,
  input:not([type]) {
    margin: 3px 0;
    padding: 2px 10px;
    border: 1px solid #7c7e85;
    border-radius: 10px;
  }
  blockquote {
    margin-top: 6px;
    padding: 8px;
    border-radius: 10px;
    background: #f4f4f5;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
}
