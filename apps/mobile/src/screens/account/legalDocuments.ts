export const LEGAL_DOCUMENTS = {
  terms: {
    title: 'Terms',
    summary:
      'Pasyal lets you order from the stores in our malls and use mall services. By using it, you agree to these terms.',
    sections: {
      'Your account':
        'You sign in with a code sent to your mobile number or email. Keep your codes to yourself: we never ask for a sign-in code by call or chat.',
      'Orders and prices':
        'Each store sells and prepares its own items. Prices are in Philippine pesos and include VAT. You see the total, the delivery fee and the delivery day before you place an order. A store may decline items it can’t supply.',
      Payment:
        'Our payment provider handles cards, wallets, online banking and installments. An order that isn’t paid within 30 minutes is cancelled, unless it is cash on delivery.',
      'Cancellations and refunds':
        'You can cancel until a store accepts your order. Declined and cancelled items are refunded to the way you paid, less their share of any discount. The delivery fee is refunded if the whole order ends before it leaves the mall. For damaged or wrong items, call the mall desk. Your rights under Philippine consumer law aren’t affected.',
      'Coupons, vouchers and points':
        'You can use one coupon and one voucher per order, under the terms shown with each. They and your points have no cash value.',
      'Parking and events':
        'After paying for parking, leave by the time on your receipt, or pay the difference. Event spots are limited, and we tell you in the app if an event is cancelled.',
    },
  },
  privacy: {
    title: 'Privacy Notice',
    summary:
      'We collect only what your orders and mall services need. The app has no advertising or tracking tools.',
    sections: {
      'What we keep':
        'Your mobile number or email, name, contact number and addresses; your orders, payments, coupons, points, parking receipts, event registrations, communities and favorites. We never see your card or bank details.',
      'Location and camera':
        'If you allow it, we use your location to sort malls and to place an address pin. We keep only the pins you save. The camera reads codes on your phone, and no picture is sent to us.',
      'Who sees it':
        'Stores see your name, items and notes for their part of an order. The mall’s team and your rider also see your contact number and address. Our payment, SMS and email providers get what they need to do their job. Google draws the maps and receives the area you view. On Android, Google’s code scanner sends it performance statistics.',
      'How long we keep it':
        'Until you delete your account. We then remove your personal data within 30 days, and keep order and payment records without anything that identifies you.',
      'Your rights':
        'Under the Data Privacy Act of 2012 you can see, correct, download and delete your data, all from Profile. For other requests, call the mall desk listed in Help. You may also complain to the National Privacy Commission.',
    },
  },
};
