from enum import StrEnum

# The iOS bundle id and the Android package name.
APPLICATION_ID = "app.brushwood.kids"


class ProductId(StrEnum):
    LIFETIME = "brushwood.lifetime"
    YEARLY = "brushwood.yearly"


class ProductKind(StrEnum):
    LIFETIME = "lifetime"
    YEARLY = "yearly"


KIND_BY_PRODUCT_ID = {
    ProductId.LIFETIME: ProductKind.LIFETIME,
    ProductId.YEARLY: ProductKind.YEARLY,
}
