// Mustache escapes whatever stands in two braces. Only the style sheet stands in three.

const frame = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · {{appName}}</title>
<style>{{{styles}}}</style>
</head>
<body>
<main>
<form method="post" action="?lang={{language}}" novalidate>
  <header class="brand">
    <svg class="lamp" viewBox="0 0 100 100" aria-hidden="true">{{#lamp}}<path fill="{{fill}}" d="{{d}}"/>{{/lamp}}</svg>
    {{appName}}
  </header>
  {{>content}}
</form>
</main>
</body>
</html>`;

const opening = `
  {{! The keyboard's Go key presses a form's first button, which must not be a language. }}
  <button class="unseen" name="action" value="{{mainAction}}" tabindex="-1" aria-hidden="true"></button>
  <input type="hidden" name="lang" value="{{language}}">
  <input type="hidden" name="step" value="{{step}}">
  <div><h1>{{title}}</h1><p class="soft">{{subtitle}}</p></div>
  {{#failure}}<p class="notice" role="alert">{{.}}</p>{{/failure}}`;

const attributes = `id="{{name}}" name="{{name}}" autocomplete="{{autocomplete}}" {{#required}}required{{/required}}
  {{#note}}aria-describedby="{{name}}-note"{{/note}} {{#fault}}aria-invalid="true"{{/fault}} {{#focused}}autofocus{{/focused}}`;

const note = `{{#note}}<p id="{{name}}-note" class="{{#fault}}fault{{/fault}}{{^fault}}hint{{/fault}}">{{.}}</p>{{/note}}`;

const field = `
  {{#choices.length}}
  <fieldset class="field" {{#note}}aria-describedby="{{name}}-note"{{/note}}>
    <legend>{{label}}</legend>
    <div class="chips">{{#choices}}
      <label><input type="radio" name="{{name}}" value="{{value}}" {{#checked}}checked{{/checked}} {{#focused}}autofocus{{/focused}}><span class="chip">{{label}}</span></label>
    {{/choices}}</div> {{>note}}
  </fieldset>
  {{/choices.length}}
  {{^choices}}
  <div class="field">
    <label for="{{name}}">{{label}}</label>
    {{#multiline}}<textarea rows="3" {{>attributes}}>{{value}}</textarea>{{/multiline}}
    {{^multiline}}<input inputmode="{{inputMode}}" value="{{value}}" {{>attributes}}>{{/multiline}} {{>note}}
  </div>
  {{/choices}}`;

const details = `{{>opening}}
  <nav class="chips" aria-label="{{languageLabel}}">{{#languages}}
    <button class="chip" name="switchTo" value="{{code}}" lang="{{code}}" {{#isCurrent}}aria-current="true"{{/isCurrent}}>{{name}}</button>
  {{/languages}}</nav>
  {{#groups}}<section class="card"><h2>{{heading}}</h2>{{#fields}}{{>field}}{{/fields}}</section>{{/groups}}
  <button class="main" name="action" value="send">{{sendLabel}}</button>`;

const code = `{{>opening}}
  {{#resent}}<p class="notice good" role="status">{{.}}</p>{{/resent}}
  {{#carried}}<input type="hidden" name="{{name}}" value="{{value}}">{{/carried}}
  <section class="card"><h2>{{trustName}}</h2>{{#codeField}}{{>field}}{{/codeField}}</section>
  <div class="actions">
    <button class="main" name="action" value="confirm">{{words.confirm}}</button>
    <button name="action" value="send">{{resendLabel}}</button>
    <button name="action" value="edit">{{words.edit}}</button>
  </div>`;

const sent = `
  <h1>{{title}}</h1>
  <p class="notice good" role="status">{{words.received}}</p>
  <section class="card"><h2>{{words.next}}</h2><ol>{{#words.nextSteps}}<li>{{.}}</li>{{/words.nextSteps}}</ol></section>`;

export const templates = {
  frame,
  steps: { details, code, sent },
  parts: { opening, field, attributes, note },
};
