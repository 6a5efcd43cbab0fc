"""The metadata of every table. Importing a models module registers its tables."""

import porchlight.agencies.models
import porchlight.audit.models
import porchlight.auth.models
import porchlight.documents.models
import porchlight.emails.models
import porchlight.messages.models
import porchlight.notifications.models
import porchlight.orm
import porchlight.rate_limits
import porchlight.referrals.models
import porchlight.saved_views.models

metadata = porchlight.orm.Base.metadata
