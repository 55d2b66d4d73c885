import Toast from 'react-native-simple-toast';

export const showSystemToast = (message) => Toast.show(message, Toast.SHORT);
