// Where the app accepts plain HTTP. CommonJS, because the config plugin that tells iOS the same reads it too.
module.exports = {
  domains: ['localhost', 'local', 'localdomain', 'internal', 'lan', 'home', 'corp', 'home.arpa', 'fritz.box'],
  ranges: [
    '127.0.0.0/8',
    '10.0.0.0/8',
    '172.16.0.0/12',
    '192.168.0.0/16',
    '169.254.0.0/16',
    // Tailscale and other private networks between devices
    '100.64.0.0/10',
    '::1/128',
    'fe80::/10',
    'fc00::/7',
  ],
};
