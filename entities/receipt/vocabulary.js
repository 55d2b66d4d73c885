// What receipts print, in English and the commonest European and Malay wordings. All match folded text.
const anyOf = (words) =>
  new RegExp(`(?:^|[^a-z])(?:${words.trim().split(/\s+/).join('|').replace(/_/g, '[ .-]*')})(?![a-z])`);

const TOTAL =
  't[o0a]t[a4][l1i]e?|totaal|summe|gesamt(?:betrag)?|suma|razem|jumlah|toplam|итого|合計|合计|الاجمالي';
const TAX = 'tax(?:es)?|gst|sst|hst|vat|iva|i\\.v\\.a|tva|mwst|ust|btw';

/** What a row's figure is. The first label that matches counts. */
export const LABELS = [
  [
    'other',
    anyOf(`(?:${TOTAL})_(?:no|number|of|de)?_(?:qty|quantity|items?|units?|artigos|points?) (?:qty|items?)_(?:count|${TOTAL})
    suggested (?:available|new|card|account|wallet|remaining|points?)_balance points? capital saldo`),
  ],
  [
    'discount',
    anyOf(
      'savings? saved poupanca poupou ^(?!.*after).*disc(?:ount)?s?(?!.*total) descontos? descuento rabatt remise coupon',
    ),
  ],
  ['change', anyOf('change cg troco cambio r(?:ue?|ii)ckgeld rendu baki')],
  [
    'subtotal',
    anyOf(
      `sub_(?:${TOTAL}|ttl) zwischensumme sous_total excl(?:uding|usive)? before_(?:${TAX}) iliquido s/_iva sem_iva total_ht`,
    ),
  ],
  [
    'due',
    anyOf(`(?:grand|nett?|final|rounded|round_d)_(?:${TOTAL}) (?:${TOTAL}|amount|amt|balance)_(?:due|payable|rounded|to_pay)
    after_(?:adj[a-z]*|rounding|discount) a_pagar a_payer zu_zahlen te_betalen to_pay nett?_(?:amount|amt) total_ttc`),
  ],
  ['rounding', anyOf('round(?:ing)? rnd adj(?:ustment)? arredondamento')],
  ['total', new RegExp(`(?:${TOTAL}|amount|amt).*(?:\\binc|with|c/ ?iva|com iva)`)],
  ['tax', anyOf(`${TAX} service_(?:charge|chg) svc`)],
  ['tip', anyOf('tip grat(?:uity)? gorjeta')],
  [
    'cash',
    anyOf(
      'cash tender(?:ed)? tunai numerario dinheiro entregue efectivo especes gegeben geg bargeld barzahlung',
    ),
  ],
  [
    'paid',
    anyOf(`paid pago payment pagamento visa master(?:card)? amex debit(?:ed|o)? credit card cartao multibanco compra
    sent transferred charged received`),
  ],
  ['total', anyOf(TOTAL)],
  ['amount', anyOf('amount amt balance due valor montante importe importo betrag montant taxa fare fee')],
];

export const TAX_TABLE = anyOf(`(?:${TAX})_(?:summary|analysis) resumo_(?:de|do)?_iva`);

export const DATE_LABEL = anyOf('date dated data datum fecha tarikh');

export const OTHER_DATE = anyOf('due expir[a-z]* exp valid[a-z]* until before vencimento return_by since');

export const COMPANY = anyOf(
  `sdn [b8]hd s/b ltd limited llc inc plc gmbh pty pvt plt lda ltda unipessoal s\\.a sa$ s\\.l sarl srl b\\.v`,
);

export const TRADE =
  anyOf(`enterprises? trading company restaurante? restoran cafe bakery bistro grill tavern pizzeria diner kitchen bar
  store shop mart market supermarket supermercados? pharmacy farmacia hardware stationery hotel kedai`);

/** Words that finish a name and never start one. */
export const NAME_ENDING = /^(?:enterprises?|trading|company|sdn|ltd|limited)\b|^&|^[^(]*\)/;

export const ADDRESS =
  anyOf(`street st road rd avenue ave av blvd drive hwy highway lane suite floor level lot jalan jln taman rua avenida
  estrada praca calle rue [a-z]*strasse`);

export const NOT_A_NAME =
  anyOf(`receipt invoice bill fac?tura recibo talao rechnung ticket welcome thanks? obrigado bem_vindo copy copia
  original duplicado reprint tel telf phone fax www https? e_mail reg gst vat nif nipc contribuinte capital order table
  cashier server guests? check date time survey chance feedback goods please logo formerly company_no customer qty
  payment pagamento transaction transfer success(?:ful)? completed? details purchase (?:sale|sales)$ [a-z]+\\.com$ amount paid (?:sub)?total$`);

/** What stands before the payee on a payment app's screen. */
export const PAYEE_LABEL =
  /^(?:(?:you )?(?:paid|sent|payment|transfer(?:red)?)(?: \S*\d\S*)?(?: successfully)? to|to|merchant(?: name)?|recipient(?: name)?|payee|beneficiary)(?: *:| |$) */i;

export const NAME_INTRO =
  /^(?:welcome to|thank you for (?:shopping|dining) at|owned by|operated by|dimiliki(?: oleh)?)[ :]+/i;
