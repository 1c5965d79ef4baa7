export const checkoutPage = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test checkout</title>
<link rel="icon" href="data:,">
<style>
  * { box-sizing: border-box }
  body { margin: 0; background: #eef1f6; color: #16202e; font: 16px/1.45 system-ui, sans-serif }
  main { max-width: 420px; margin: auto; padding: 20px }
  header { background: #16324f; color: #fff; border-radius: 20px; padding: 24px; margin-bottom: 20px }
  h1 { margin: 4px 0; font-size: 36px }
  header p { margin: 0; color: #cddbec; overflow-wrap: anywhere }
  button, li a { display: block; width: 100%; min-height: 52px; margin: 10px 0; padding: 13px 16px;
    border: 1px solid #6f7f94; border-radius: 14px; background: #fff; color: inherit; font: inherit;
    font-weight: 600; text-decoration: none; cursor: pointer }
  form > button:first-of-type { background: #17603a; border-color: #17603a; color: #fff }
  details button { font-weight: 400; text-align: left }
  summary { padding: 14px 0; cursor: pointer }
  ul { padding: 0; list-style: none }
  code { overflow-wrap: anywhere }
  footer { margin-top: 16px; color: #46546a; font-size: 14px }
</style>
</head>
<body>
<main>
{{#order}}
  <header>
    <p>Test checkout · {{standing}}</p>
    <h1>{{amount}}</h1>
    <p>to {{trust.name}}</p>
  </header>
  {{#refunded}}
  <p>Now reverse it in the ledger:<br><code>npm run dev:operator -- payments reverse {{paymentId}}</code></p>
  {{/refunded}}
  <form method="post">
    <input type="hidden" name="cameFrom" value="{{cameFrom}}">
    {{#usual}}<button name="play" value="{{name}}">{{label}}</button>{{/usual}}
    {{#rare.length}}
    <details>
      <summary>What else gateways do</summary>
      {{#rare}}<button name="play" value="{{name}}">{{label}}</button>{{/rare}}
    </details>
    {{/rare.length}}
  </form>
  <footer>No real money moves here. <a href="?">All orders</a></footer>
{{/order}}
{{^order}}
  <header><p>Test checkout</p><h1>Orders</h1></header>
  <ul>
    {{#orders}}<li><a href="?order={{orderId}}&amp;stay">{{amount}} · {{standing}} · {{placeId}}</a></li>{{/orders}}
    {{^orders}}<li>None yet. Start a donation in the app.</li>{{/orders}}
  </ul>
{{/order}}
</main>
</body>
</html>`;
