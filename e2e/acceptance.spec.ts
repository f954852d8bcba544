// The specification's twelve checks, each kept with its part of the product.
import './acceptance/accounts';
import './acceptance/discovery';
import './acceptance/checkout';
import './acceptance/orders';
import './acceptance/reviews';
import './acceptance/designs';
import './acceptance/kitchen';
