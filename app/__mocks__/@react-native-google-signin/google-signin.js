// The package needs its native module as soon as it is imported. Jest uses this file in its place in every test.
const { createElement } = require('react');
const { Pressable } = require('react-native');

const GoogleSigninButton = (props) => createElement(Pressable, props);
GoogleSigninButton.Size = { Wide: 1 };

module.exports = {
  GoogleSigninButton,
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
};
