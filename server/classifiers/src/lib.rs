//! Face classifiers, free of HTTP and SQL.
