// Registered names whose brand the general rules below do not produce. The first match applies.
const BRAND_PATTERNS: [RegExp, string][] = [
  [/^hewlett[ -]packard enterprise/i, 'HPE'],
  [/^hewlett[ -]packard/i, 'HP'],
  [/^asustek/i, 'ASUS'],
  [/^hon hai|^cloud network technology/i, 'Foxconn'],
  [/^lcfc/i, 'Lenovo'],
  [/^giga-byte/i, 'Gigabyte'],
  [/^micro-star/i, 'MSI'],
  [/^routerboard/i, 'MikroTik'],
  [/^signify/i, 'Philips'],
  [/^silicon laboratories/i, 'Silicon Labs'],
  [/^nest labs/i, 'Nest'],
  [/^meta platforms|^facebook|^oculus/i, 'Meta'],
  [/^sky uk/i, 'Sky'],
  [/^tct mobile/i, 'TCL'],
  [/^commscope/i, 'CommScope'],
  [/^tecno mobile/i, 'Tecno'],
  [/^infinix/i, 'Infinix'],
  [/^lumi united/i, 'Aqara'],
  ...`Acer Amazon Arlo AVM Belkin Bose Brother Canon Linksys Cisco D-Link Dahua Dell ecobee eero Epson
    Espressif Garmin Google Haier Hikvision Hisense Honor HP Huawei Intel iRobot Motorola Lenovo LG
    Logitech Microsoft Midea Murata Netgear Nintendo Nokia OnePlus OPPO Panasonic Philips realme
    Realtek Roborock Roku Sagemcom Samsung Skyworth Sonos Sony TCL Toshiba TP-Link Tuya Ubiquiti
    vivo Wyze Xiaomi ZTE Zyxel`
    .split(/\s+/)
    .map((brand): [RegExp, string] => [new RegExp(`(^|\\s)${brand}\\b`, 'i'), brand]),
  [/^raspberry pi/i, 'Raspberry Pi'],
];

const PLACEHOLDER_NAME = /^(private$|ieee\b)/i;
/** A single character or a company number identifies no brand. */
const MEANINGLESS_BRAND = /^(.?|\d+)$/;
const CITY_PREFIX =
  /^(shenzhen|shanghai|beijing|hangzhou|guangzhou|guangdong|zhejiang|qingdao|sichuan|suzhou|nanjing|xiamen|dongguan|chongqing|fujian|jiangsu|wuhan)\s+(?=\S)/i;
const LEGAL_FORM =
  /inc|incorporated|corp|corporation|corporate|co|company|ltda?|lt|limited|llc|gmbh|ag|kg|kft|ab|oy|a\/s|aps|as|[bn]\.?v|s\.?a\.?s?|s\.?r?\.?l|s\.?p\.?a|s\.r\.o|private|pte|pty|pvt|plc|sdn|bhd/;
const GENERIC_WORD =
  /technology|technologies|electronics?|(tele)?communications?|international|systems|solutions|industrial|industries|manufacturing|mfg|group|holdings?|usa|india/;
const COMPANY_SUFFIX = new RegExp(
  `[\\s,.&，]+(${LEGAL_FORM.source}|${GENERIC_WORD.source}|and|of)[\\s,.]*$`,
  'i',
);

/** Converts a name in the IEEE registry to the brand that people know. Null for a placeholder. */
export function getVendorBrand(registeredName: string): string | null {
  if (PLACEHOLDER_NAME.test(registeredName)) return null;
  const knownBrand = BRAND_PATTERNS.find(([pattern]) => pattern.test(registeredName))?.[1];
  if (knownBrand) return knownBrand;

  let name = registeredName
    .replace(/[(（].*?[)）]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  while (COMPANY_SUFFIX.test(name)) name = name.replace(COMPANY_SUFFIX, '');
  // Short upper-case words are usually abbreviations, so only long ones are title-cased.
  const brand = name
    .replace(CITY_PREFIX, '')
    .replace(/\b[A-Z]{5,}\b/g, (word) => word.charAt(0) + word.slice(1).toLowerCase());
  return MEANINGLESS_BRAND.test(brand) ? null : brand;
}
