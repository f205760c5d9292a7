/** Wallet apps that a bank's page may hand the payment to. */
export const WALLET_SCHEMES = [
  'alipay',
  'alipays',
  'weixin',
  'upwrp',
  'uppaywallet',
];

/** What the web view does with an address. Prefixes are compared, since URL parsers disagree on odd ones. */
export const treatAddress = (
  url: string,
  allowedOrigins: string[],
): 'load' | 'hand_to_wallet' | 'block' => {
  if (
    allowedOrigins.some(
      origin => url === origin || url.startsWith(`${origin}/`),
    )
  ) {
    return 'load';
  }
  return WALLET_SCHEMES.some(scheme => url.startsWith(`${scheme}://`))
    ? 'hand_to_wallet'
    : 'block';
};
