/* Draws react-native-web's Switch, a track and then a thumb, as iOS does. */

.device-screen div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

.device-screen div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

.device-screen div:has(> input[role='switch']) > :nth-child(2) {
  left: 0;
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: #ffffff !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 20%);
}

.device-screen div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 20px;
}
