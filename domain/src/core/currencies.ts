const codes = (list: string): string[] => list.split(/\s+/);

/** ISO 4217. Hermes has no `Intl.supportedValuesOf`. */
const CODES = new Set(
  codes(`AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD
    CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ
    GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD
    LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP
    PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP
    TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG
    ATS BEF DEM ESP FIM FRF GRD HRK IEP ITL NLG PTE`),
);

/** "50 top" is no price in paʻanga, so these count only in capitals. */
const ALSO_WORDS = new Set(codes('ALL BAM BOB COP CUP GEL MAD MOP PEN RUB SOS TOP TRY'));

/** Where several currencies share a sign, the first is the one that we show with it. */
const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP',
    '¥': 'JPY CNY',
    KR: 'SEK NOK DKK ISK',
    '€': 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₩': 'KRW',
    ZŁ: 'PLN',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    S$: 'SGD',
    HK$: 'HKD',
    NT$: 'TWD',
    MX$: 'MXN',
    R$: 'BRL',
    'CN¥': 'CNY',
    'JP¥': 'JPY',
    YEN: 'JPY',
  }),
);

/** The currency that a sign or a code names. A shared sign is the first of `likely` that it can be. */
export function currencyOfMark(mark: string, likely: readonly string[] = []): string | undefined {
  const upper = mark.toUpperCase().replace(/\.$/, '');
  const shared = SIGNS.get(upper)?.split(' ');
  if (shared) return likely.find((code) => shared.includes(code)) ?? (upper === 'KR' ? undefined : shared[0]);
  const code = upper.replace(/[$€£¥]$/, '');
  return CODES.has(code) && (mark === upper || !ALSO_WORDS.has(code)) ? code : undefined;
}

const WITHOUT_FRACTIONS = codes('JPY KRW CLP ISK HUF IDR VND');
const GROUPED_BY_COMMA = codes('USD GBP CAD AUD NZD SGD HKD TWD MXN CNY INR PHP THB MYR ILS');

/** Whether this mark before three digits can only part thousands, for those who use this currency. */
export function partsThousands(mark: string, currency: string): boolean {
  return WITHOUT_FRACTIONS.includes(currency) || (mark === ',' && GROUPED_BY_COMMA.includes(currency));
}
