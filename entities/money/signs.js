import { foldText } from '../text/index.js';
import { CURRENCIES } from './currencies.js';

const named = (word) => CURRENCIES.filter(({ name }) => word.test(name)).map(({ code }) => code);
const DOLLARS = named(/dollar/i);
const PESOS = named(/peso/i);

// The ways people write a currency, and the currencies that each of them can mean.
const SPELLINGS = [
  ['$', [...DOLLARS, ...PESOS, 'BRL', 'NIO', 'CVE', 'MOP', 'TOP', 'WST']],
  ['dollar dollars buck bucks', DOLLARS],
  ['peso pesos', PESOS],
  ['£ pound pounds quid', named(/pound/i)],
  ['₨ rs rupee rupees روپے रु', named(/rupee/i)],
  ['fr frs franc francs', named(/franc/i)],
  ['kr krona krone kronor kroner', named(/kron/i)],
  ['dinar dinars din دينار', named(/dinar/i)],
  ['dh dhs dirham dirhams درهم', named(/dirham/i)],
  ['﷼ riyal riyals rial rials ريال', named(/riy?al/i)],
  ['sh shs shilling shillings', named(/shilling/i)],
  ['¥ ￥', ['JPY', 'CNY']],
  ['元', ['CNY', 'TWD', 'HKD']],
  ['c$', ['CAD', 'NIO']],
  ['cfa fcfa', ['XOF', 'XAF']],
  ['lei', ['RON', 'MDL']],
  ['р руб ruble rubles rouble roubles', ['RUB', 'BYN']],
  ...Object.entries({
    AED: 'د.إ',
    AUD: 'a$ au$',
    BDT: '৳ tk taka',
    BGN: 'лв',
    BHD: 'bd د.ب',
    BRL: 'r$ reais',
    CAD: 'ca$',
    CHF: 'sfr franken',
    CNY: 'rmb yuan cn¥',
    CZK: 'kč',
    EGP: 'e£ le l.e ج.م جنيه',
    EUR: '€ euro euros',
    GHS: '₵ gh₵ cedi cedis',
    HKD: 'hk$',
    HUF: 'ft forint',
    IDR: 'rp rupiah',
    ILS: '₪ nis shekel shekels',
    INR: '₹',
    JOD: 'jd د.أ',
    JPY: '円 yen jp¥',
    KES: 'ksh kshs',
    KRW: '₩ ￦ 원',
    KWD: 'kd د.ك',
    KZT: '₸ tenge',
    MXN: 'mx$',
    MYR: 'rm ringgit',
    NGN: '₦ naira',
    NZD: 'nz$',
    PEN: 's/ soles',
    PHP: '₱',
    PLN: 'zł zloty',
    QAR: 'qr ر.ق',
    RUB: '₽',
    SAR: 'sr ر.س',
    SGD: 's$',
    THB: '฿ baht บาท',
    TND: 'dt د.ت',
    TRY: '₺ tl lira',
    TWD: 'nt$',
    UAH: '₴ грн',
    USD: 'us$ $us',
    VND: '₫ đ dong',
    ZAR: 'r rand',
  }).map(([code, spellings]) => [spellings, [code]]),
  ...CURRENCIES.map(({ code }) => [code, [code]]),
];

export const signKey = (sign) => foldText(sign).replace(/[. ]/g, '');

const currenciesBySign = new Map(
  SPELLINGS.flatMap(([signs, codes]) => signs.split(' ').map((sign) => [signKey(sign), codes])),
);

/** The currencies that a sign, code or word such as "Fr." can stand for; none if it is not one. */
export const currenciesOfSign = (sign) => currenciesBySign.get(signKey(sign)) ?? [];
