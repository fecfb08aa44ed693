const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always asks for the push entitlement. Our notifications are local, and a free
 * Apple account cannot sign an app that has it. List this plugin first: mods run in reverse order.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
